import { authRoutes } from './authRoutes.js';
import { linkPageRoute } from './linkPage.js';
import { profileRoutes } from './profileRoutes.js';

export const accountRoutes = [...authRoutes, ...profileRoutes, linkPageRoute];
