export const puzzleRoutes = {};
