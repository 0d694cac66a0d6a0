export const shareStrings = {};
