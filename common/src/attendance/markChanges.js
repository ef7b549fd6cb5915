const describeValue = (mark, note) => (note ? `${mark} (“${note}”)` : mark);

const describeNoteChange = (previousNote, note) => {
  if (!previousNote) return `Note added: “${note}”`;
  return note
    ? `Note changed from “${previousNote}” to “${note}”`
    : `Note removed: “${previousNote}”`;
};

/** Describes one entry of a register's history. `mark` is null if the mark was cleared. */
export const describeMarkChange = ({ previousMark, previousNote, mark, note }) => {
  if (mark === previousMark) return describeNoteChange(previousNote, note);
  const outcome = mark ? `now ${describeValue(mark, note)}` : 'then cleared';
  return `Was ${describeValue(previousMark, previousNote)}, ${outcome}`;
};
