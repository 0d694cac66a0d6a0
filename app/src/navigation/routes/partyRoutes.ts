export const partyRoutes = {};
