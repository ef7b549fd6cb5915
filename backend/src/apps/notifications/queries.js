export const insertNotifications = (db, notifications, createdAt) =>
  db.raw(
    `insert into notifications (user_id, kind, title, body, path, actor_id, created_at)
     select "userId", kind, title, body, path, "actorId", :createdAt
     from json_to_recordset(:notifications)
       as n("userId" uuid, kind text, title text, body text, path text, "actorId" uuid)`,
    { notifications: JSON.stringify(notifications), createdAt },
  );
