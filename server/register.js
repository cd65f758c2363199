import { register } from 'node:module';

process.setSourceMapsEnabled(true);
register('./decoratorLoader.js', import.meta.url);
