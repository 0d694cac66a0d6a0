export const discoverStrings = {
  discover: {
    mostRated: 'Most rated',
    emptyTitle: 'No albums yet',
    emptyMessage: 'New albums arrive every night. Check back soon.',
  },
};
