import path from 'node:path';

const CONTENT_TYPES = {
  '.csv': 'text/csv; charset=utf-8',
  '.json': 'application/json; charset=utf-8',
  '.pdf': 'application/pdf',
};

/** Sets the headers of a download on `reply` and returns `content`, for a route to return. */
export const sendAttachment = (reply, fileName, content) => {
  reply
    .type(CONTENT_TYPES[path.extname(fileName)])
    .header('Cache-Control', 'no-store')
    .header('Content-Disposition', `attachment; filename="${fileName.replace(/[^\w.-]+/g, '-')}"`);
  return content;
};
