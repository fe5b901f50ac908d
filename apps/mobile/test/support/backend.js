import axios, { AxiosError } from 'axios';
import { apiUrl } from '@/services/platform/api-address';

export const refusal = (status, code) => ({ status, data: { code, message: code } });

/**
 * Puts `answer` in the network's place, and gives the list of calls made. It returns
 * `{ status, data }`, or nothing for a connection that fails.
 */
export function answerWith(answer) {
  const calls = [];
  axios.defaults.adapter = async (config) => {
    const call = {
      method: config.method.toUpperCase(),
      path: config.url.replace(apiUrl(''), ''),
      token: config.headers.Authorization?.replace('Bearer ', ''),
      body: config.data && JSON.parse(config.data),
    };
    calls.push(call);
    const reply = await answer(call);
    if (!reply) throw new AxiosError('Network Error', 'ERR_NETWORK', config);
    return { status: 200, headers: {}, config, ...reply };
  };
  return calls;
}
