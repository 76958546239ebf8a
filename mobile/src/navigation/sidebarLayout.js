const MAX_TILES_PER_ROW = 3;
export const TILE_HEIGHT = 50;
const ROW_HEIGHT = 44;
const DIVIDER_HEIGHT = 9;
const BRAND_AND_PROFILE_HEIGHT = 144;

const countTileRows = (entries) => Math.ceil(entries.length / MAX_TILES_PER_ROW);

/** Spreads a group's tiles evenly over its rows, so that none stands alone. */
export function getTileWidth(entries) {
  return `${Math.floor(100 / Math.ceil(entries.length / countTileRows(entries)))}%`;
}

function getSidebarHeight(groups, rowGroupCount) {
  const getGroupHeight = ({ entries }, index) =>
    index < rowGroupCount ? entries.length * ROW_HEIGHT : countTileRows(entries) * TILE_HEIGHT;
  return groups.map(getGroupHeight).reduce((sum, height) => sum + height + DIVIDER_HEIGHT, BRAND_AND_PROFILE_HEIGHT);
}

/** Returns how many of `groups` are shown as rows. The rest become tiles, so that all fit in `availableHeight`. */
export function countRowGroups(groups, availableHeight) {
  let rowGroupCount = groups.length;
  while (rowGroupCount > 1 && getSidebarHeight(groups, rowGroupCount) > availableHeight) rowGroupCount--;
  return rowGroupCount;
}
