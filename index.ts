import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { openStore, Root } from '@/app/root';

const store = openStore();

registerRootComponent(() => createElement(Root, { store }));
