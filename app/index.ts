// Hermes has no Intl.PluralRules, without which French gets English plurals.
import 'intl-pluralrules';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { createServices } from './services/createServices';
import { realDevice } from './wiring';

const services = createServices(realDevice());

registerRootComponent(() => createElement(App, { services }));
