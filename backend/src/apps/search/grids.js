/** Creates a grid of rectangles, numbered west to east along each row of latitude. */
const createGrid = (heightDegrees, widthDegrees) => {
  const getRow = (lat) => Math.floor((lat + 90) / heightDegrees);
  const getColumn = (lng) => Math.floor((lng + 180) / widthDegrees);
  const columnCount = getColumn(180) + 1;
  const getNumber = (lat, lng) => getRow(lat) * columnCount + getColumn(lng);

  /** A box covers one run of `extraColumnCount + 1` consecutive numbers in each of its rows. */
  const getRuns = ({ south, north, west, east }) => ({
    firstStart: getNumber(south, west),
    lastStart: getNumber(north, west),
    extraColumnCount: getColumn(east) - getColumn(west),
  });

  const listNumbers = (box) => {
    const { firstStart, lastStart, extraColumnCount } = getRuns(box);
    const numbers = [];
    for (let start = firstStart; start <= lastStart; start += columnCount) {
      for (let offset = 0; offset <= extraColumnCount; offset += 1) numbers.push(start + offset);
    }
    return numbers;
  };

  return { columnCount, getNumber, getRuns, listNumbers };
};

/** Cells are tall and narrow, so a circle is a few index ranges that fit it closely. */
export const cellGrid = createGrid(0.04, 0.002);

/** Zones are about 28 km square. The listings of each are indexed by fee and by rating. */
export const zoneGrid = createGrid(0.25, 0.25);
