export { deleteExpiredSignInCodes, sendSignInCode, signInWithCode } from './emailSignIn.js';
export {
  authenticateRequest,
  createSession,
  deleteIdleSessions,
  revokeAllSessions,
  revokeSession,
} from './sessions.js';
export { findOrCreateUser, getUser, updateProfile } from './users.js';
