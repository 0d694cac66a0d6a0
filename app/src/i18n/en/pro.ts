export const proStrings = {
  paywall: {
    title: 'Runback Pro',
    upgrade: {
      title: 'Rate without limit',
      message: 'Free accounts rate {{openCount}} albums, then {{monthlyCount}} new ones a month.',
    },
    quota_exceeded: {
      title: "You've used this month's ratings",
      message: 'You get {{monthlyCount}} more on {{date}}. Your drafts are kept, and editing is always free.',
    },
    pro_required: {
      title: 'The vault is for Pro members',
      message: 'Pro opens unreleased albums and eras to rate.',
    },
  },
  settings: {
    title: 'Settings',
    signOut: 'Sign out',
    signOutTitle: 'Sign out?',
    signOutMessage: 'Your drafts will be here when you sign in again.',
  },
};
