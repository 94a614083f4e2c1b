// Loaded under fake timers, this package would extend the fake Date and miscount days.
import '@date-fns/tz';
import './nativeModules';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import axios from 'axios';
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { api, type Handlers } from './api/server';
import { FakeWebSocket, socketServer } from './socketServer';

const handlerDirectory = path.join(__dirname, 'api/handlers');
const defaultHandlers: Handlers = Object.assign(
  {},
  ...readdirSync(handlerDirectory).map(
    (fileName) => jest.requireActual(path.join(handlerDirectory, fileName)).handlers,
  ),
);

axios.defaults.adapter = api.handleRequest;
Object.assign(globalThis, { WebSocket: FakeWebSocket });

// React captures a stack trace for each element, which is slow at jest's limit of 100 frames.
Error.stackTraceLimit = 10;

// React reads this clock for each component, and the preset's mock of it records every call.
performance.now = Date.now;

// Screen tests run under fake timers, so this timeout does not depend on the machine's speed.
configure({ asyncUtilTimeout: 10_000 });

beforeEach(async () => {
  api.reset(defaultHandlers);
  socketServer.reset();
  await AsyncStorage.clear();
});

afterEach(() => {
  if (api.failures.length > 0) throw api.failures[0];
});
