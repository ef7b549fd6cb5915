export { restoreUser, setUserRole, suspendUser } from './administration.js';
export {
  consumeSignInCode,
  deleteExpiredSignInCodes,
  sendSignInCode,
  signInWithCode,
} from './emailSignIn.js';
export { getAuthorizationRequest } from './openIdClient.js';
export { getProfile, toUserReply, updateProfile } from './profile.js';
export {
  authenticateRequest,
  createSession,
  deleteIdleSessions,
  revokeAllSessions,
  revokeSession,
} from './sessions.js';
export { deleteStaleRevocations, revokePendingGrant } from './socialIdentities.js';
export { listConfiguredProviders } from './socialProviders.js';
export { buildAppReturnUrl, signInWithProvider } from './socialSignIn.js';
export { deleteUser, findOrCreateUser, findUserByEmail, lockUser } from './users.js';
