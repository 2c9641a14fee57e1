import '@expo/metro-runtime';
import './preview.css';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { registerApp } from '@/register-app';

registerApp(AsyncStorage);
