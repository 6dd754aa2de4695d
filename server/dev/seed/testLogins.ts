const password = 'paperwick';

export const DEMO_LOGIN = { email: 'demo@paperwick.test', password, displayName: 'Demo Learner' };

export const EMPTY_LOGIN = { email: 'empty@paperwick.test', password, displayName: 'New Trader' };
