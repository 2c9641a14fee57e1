import '@expo/metro-runtime';
import '../preview.css';

import { getLinkingURL, parse } from 'expo-linking';

import { registerApp } from '@/register-app';

import { createScenarioStorage } from './scenarios';

const launchUrl = getLinkingURL();
const scenario = launchUrl && parse(launchUrl).queryParams?.scenario;

registerApp(createScenarioStorage(typeof scenario === 'string' ? scenario : 'sample'));
