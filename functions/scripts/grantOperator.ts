import {runAdminScript} from './runAdminScript';

runAdminScript('operator:grant -- EMAIL', async (email, {auth}) => {
  const {uid, customClaims} = await auth.getUserByEmail(email);
  await auth.setCustomUserClaims(uid, {...customClaims, role: 'operator'});
  return `${email} is an operator from its next sign-in.`;
});
