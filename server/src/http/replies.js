// A handler returns a record to answer 200 with it, nothing to answer 204, or one of these.

export const created = (record) => (response) => response.status(201).json(record);

/** For writes with a `clientId`: a repeat answers 200 with what was stored the first time. */
export const createdOnce = ({ record, isNew }) => (isNew ? created(record) : record);

/** A report's result, made into text in the report's own thread. */
export const reported = (context, report, query) => async (response) =>
  response.type('json').send(await context.runReport(report, query, { asJson: true }));

/** The file's ending sets its content type. */
export const download = (fileName, content) => (response) =>
  response.attachment(fileName).send(Buffer.from(content));
