export const partyStrings = {};
