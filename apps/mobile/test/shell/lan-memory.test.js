import { withAccess } from '@/services/line/lan-memory';

test.each([
  ['3c:a6:2f:00:11:ab', { username: null, password: 'on-the-label' }],
  ['3CA62F0011AC', null],
])("the typed login outlasts a respelt serial, and not another modem's (%s)", (serial, kept) => {
  const typed = { username: null, password: 'on-the-label' };
  const memory = { access: { serial: '3CA62F0011AB' }, typed };
  expect(withAccess(memory, { serial }).typed).toEqual(kept);
});
