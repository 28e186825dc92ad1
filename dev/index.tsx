import '@expo/metro-runtime';
import './theme.css';

import { registerRootComponent } from 'expo';

import { createAppPreview } from './app/app-preview';
import { Launcher } from './launcher/launcher';

// Every other path is a route of the app.
registerRootComponent(location.pathname === '/' ? Launcher : createAppPreview());
