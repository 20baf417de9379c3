// Lengths are in dp, along the toolbar's edge. Thickness is across it.

export const BUTTON_LENGTH_DP = 48;
export const TOOLBAR_PADDING_DP = 4;
/** A shortcut's label needs more width than an icon, whichever way the toolbar runs. */
const SHORTCUT_WIDTH_DP = 60;
const MIN_VISIBLE_SHORTCUT_COUNT = 2.5;

/** Fold, Undo and Redo. */
const HISTORY_BUTTON_COUNT = 3;
const MODIFIER_BUTTON_COUNT = 4;
/** Source, Settings and Disconnect. */
const SESSION_BUTTON_COUNT = 3;
/** Zoom and Type text. */
const UTILITY_BUTTON_COUNT = 2;

/** The length of the longest group that cannot wrap. */
export const MIN_EDGE_LENGTH_DP =
  (SESSION_BUTTON_COUNT + UTILITY_BUTTON_COUNT) * BUTTON_LENGTH_DP + 2 * TOOLBAR_PADDING_DP;

export interface ToolbarGroup {
  name: 'history' | 'modifiers' | 'shortcuts' | 'session';
  length: number;
  /** Less than `length` when the group can scroll. */
  minLength: number;
}

export interface ToolbarContent {
  shortcutCount: number;
  /** On a tablet, Zoom and Type text are rarely used, so they never displace a shortcut. */
  isTablet: boolean;
}

interface ToolbarConstraints extends ToolbarContent {
  maxLength: number;
  isVertical: boolean;
  isFolded: boolean;
}

export interface ToolbarLayout {
  /** The rows of a horizontal toolbar, or the columns of a vertical one. */
  lanes: ToolbarGroup[][];
  length: number;
  thickness: number;
  shortcutLength: number;
  isVertical: boolean;
  hasUtilityButtons: boolean;
  /** The shortcuts do not all fit, so their list scrolls. */
  hasHiddenShortcuts: boolean;
}

/** Wraps the groups of buttons into as few lanes as `maxLength` allows. */
export function layOutToolbar(constraints: ToolbarConstraints): ToolbarLayout {
  const { isVertical, isFolded, isTablet, shortcutCount } = constraints;
  const maxLaneLength = constraints.maxLength - 2 * TOOLBAR_PADDING_DP;
  const shortcutLength = isVertical ? BUTTON_LENGTH_DP : SHORTCUT_WIDTH_DP;
  const laneThickness = isVertical ? SHORTCUT_WIDTH_DP : BUTTON_LENGTH_DP;

  const history = createFixedGroup('history', HISTORY_BUTTON_COUNT);
  const keyGroups: ToolbarGroup[] = [
    history,
    createFixedGroup('modifiers', MODIFIER_BUTTON_COUNT),
    {
      name: 'shortcuts',
      length: shortcutCount * shortcutLength,
      minLength: Math.min(shortcutCount, MIN_VISIBLE_SHORTCUT_COUNT) * shortcutLength,
    },
  ];
  const fullSession = createFixedGroup('session', SESSION_BUTTON_COUNT + UTILITY_BUTTON_COUNT);
  const hasUtilityButtons =
    !isTablet || sumLengths([...keyGroups, fullSession], 'length') <= maxLaneLength;
  const session = hasUtilityButtons
    ? fullSession
    : createFixedGroup('session', SESSION_BUTTON_COUNT);

  const groups = isFolded ? [history] : [...keyGroups, session].filter(({ length }) => length > 0);
  const lanes = wrapGroups(groups, maxLaneLength);
  const laneLength = Math.max(...lanes.map((lane) => sumLengths(lane, 'length')));
  const hiddenLength = laneLength - maxLaneLength;
  const hasHiddenShortcuts = hiddenLength > 0;
  return {
    lanes,
    length: Math.min(laneLength, maxLaneLength) + 2 * TOOLBAR_PADDING_DP,
    thickness: lanes.length * laneThickness + 2 * TOOLBAR_PADDING_DP,
    shortcutLength: hasHiddenShortcuts
      ? stretchShortcut(shortcutLength, shortcutCount * shortcutLength - hiddenLength)
      : shortcutLength,
    isVertical,
    hasUtilityButtons,
    hasHiddenShortcuts,
  };
}

/** Lengthens the buttons until the list ends with half of one, which shows that it scrolls. */
function stretchShortcut(minLength: number, listLength: number): number {
  return listLength / (Math.round(listLength / minLength) - 0.5);
}

function createFixedGroup(name: ToolbarGroup['name'], buttonCount: number): ToolbarGroup {
  const length = buttonCount * BUTTON_LENGTH_DP;
  return { name, length, minLength: length };
}

function sumLengths(groups: ToolbarGroup[], field: 'length' | 'minLength'): number {
  return groups.reduce((sum, group) => sum + group[field], 0);
}

function wrapGroups(groups: ToolbarGroup[], maxLaneLength: number): ToolbarGroup[][] {
  const lanes: ToolbarGroup[][] = [];
  for (const group of groups) {
    const lane = lanes.at(-1);
    if (lane && sumLengths([...lane, group], 'minLength') <= maxLaneLength) lane.push(group);
    else lanes.push([group]);
  }
  return lanes;
}
