import { timingSafeEqual } from 'node:crypto';
import { EMAIL_KINDS } from '@chalklane/common/schemas/notifications';
import { NotFoundError, requireFound } from '../../platform/errors.js';
import { hashWithSecret } from '../../platform/secrets.js';
import * as queries from './queries.js';
import { getNotificationSettings, updateNotificationSettings } from './settings.js';

const signUserId = (context, userId) => hashWithSecret(context, `unsubscribe:${userId}`);

/** E-mails `userId` with an unsubscribe link, unless they have muted e-mail of `kind`. */
export const sendNotificationEmail = async (context, { userId, kind, subject, text }) => {
  const user = await queries.findActiveUser(context.db, userId);
  if (!user) return;
  const { mutedEmailKinds } = await getNotificationSettings(context, user);
  if (mutedEmailKinds.includes(kind)) return;

  const unsubscribeUrl = `${context.settings.publicUrl}/unsubscribe/${userId}/${signUserId(context, userId)}`;
  try {
    await context.mailer.sendMail({
      to: user.email,
      subject,
      text: `${text}\n\n-- \nChalklane e-mails you when a message stays unread. Stop these e-mails:\n${unsubscribeUrl}`,
      headers: {
        'List-Unsubscribe': `<${unsubscribeUrl}>`,
        'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
      },
    });
  } catch (error) {
    // The job queue stores a thrown message, and an SMTP server's reply may quote the address.
    throw new Error(`SMTP delivery of a notification failed with code ${error.code}`);
  }
};

/** Returns the user of an unsubscribe link. `signature` must have the length of a genuine one. */
export const getUnsubscribeUser = async (context, { userId, signature }) => {
  if (!timingSafeEqual(Buffer.from(signature), Buffer.from(signUserId(context, userId)))) {
    throw new NotFoundError();
  }
  return requireFound(await queries.findActiveUser(context.db, userId));
};

export const unsubscribeFromEmail = async (context, link) => {
  const user = await getUnsubscribeUser(context, link);
  await updateNotificationSettings(context, user, { mutedEmailKinds: EMAIL_KINDS });
};
