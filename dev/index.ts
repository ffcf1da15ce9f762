import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { createBrowserEnvironment } from './browser/createBrowserEnvironment';
import { createPhoneEnvironment } from './createPhoneEnvironment';
import { DevelopmentApp } from './DevelopmentApp';

const environment = Platform.OS === 'web' ? createBrowserEnvironment() : createPhoneEnvironment();

registerRootComponent(() => createElement(DevelopmentApp, environment));
