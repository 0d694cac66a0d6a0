export const puzzleStrings = {};
