import type { Home } from '../../home/home';
import type { FaceReply, FaceRequest } from '../../lan/face';
import { fail, Fault, type Args, type Service } from './actions';
import { serviceType, type Family } from './descriptions';
import { createDoorman, type Admission } from './doorman';
import { parseEnvelope, toEnvelope, type Envelope } from './xml';

const NO_LOGIN_NEEDED = ['GetSecurityPort', 'X_AVM-DE_GetUserList', 'X_AVM-DE_GetAnonymousLogin'];
const CHANGES = /^(X_AVM-DE_)?(Set|Reboot|DoUpdate|Disallow|AddPort|DeletePort)/;

export const xmlReply = (body: string, status: number = 200): FaceReply => ({
  status,
  headers: { 'content-type': 'text/xml; charset="utf-8"' },
  body,
});

const toFaultBody = ({ code, message }: Fault): object => ({
  's:Fault': {
    faultcode: 's:Client',
    faultstring: 'UPnPError',
    detail: {
      UPnPError: {
        '@_xmlns': 'urn:dslforum-org:control-1-0',
        errorCode: code,
        errorDescription: message,
      },
    },
  },
});

function perform(service: Service, name: string, envelope: Envelope): object {
  const action = (Object.hasOwn(service.actions, name) && service.actions[name]) || fail(401);
  const given = envelope.Body?.[name] ?? fail(401);
  const args: Args = {};
  for (const input of action.inputs) {
    const value = given[`New${input}`];
    args[input] = typeof value === 'string' ? value : fail(402);
  }
  const outputs = Object.entries(action.run(args));
  return Object.fromEntries(outputs.map(([output, value]) => [`New${output}`, value]));
}

export type SoapServer = (family: Family, service: Service, request: FaceRequest) => FaceReply;

export function createSoapServer(home: Home): SoapServer {
  const admit = createDoorman(home);
  return (family, service, request) => {
    const [type, name = ''] = (request.headers.soapaction ?? '').replaceAll('"', '').split('#');
    const envelope = parseEnvelope(request.body);
    const isGuarded = family.domain === 'dslforum-org';
    let admission: Admission = { outcome: 'admitted' };
    try {
      if (type !== serviceType(family, service)) fail(401);
      if (isGuarded && home.hasFault('apps-disabled')) fail(401);
      if (isGuarded && !NO_LOGIN_NEEDED.includes(name)) admission = admit(request, envelope);
      if (admission.outcome === 'turned-away') return admission.reply;
      if (admission.outcome === 'challenged') fail(503);
      if (home.hasFault('confirm-at-modem') && CHANGES.test(name)) fail(866);
      const answer = { '@_xmlns:u': type, ...perform(service, name, envelope) };
      return xmlReply(toEnvelope(admission.header, { [`u:${name}Response`]: answer }));
    } catch (error) {
      if (!(error instanceof Fault)) throw error;
      const header = 'header' in admission ? admission.header : undefined;
      // Real boxes put each element on a line, which clients count on, and challenge with HTTP 200.
      const lines = toEnvelope(header, toFaultBody(error)).replaceAll('><', '>\n<');
      return xmlReply(lines, error.code === 503 ? 200 : 500);
    }
  };
}
