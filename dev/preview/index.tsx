import '@expo/metro-runtime';
import './preview.css';

import { registerRootComponent } from 'expo';

import { apiClient } from '../../src/services/api/client';
import { DevApp } from '../app/DevApp';
import { browserAdapters } from '../stand-ins/browserAdapters';
import { createDevMapConfig } from '../stand-ins/map/devMapConfig';

const searchParams = new URLSearchParams(window.location.search);

// `?apiUrl=` lets one static export serve test runs whose API ports differ.
const apiUrl =
  searchParams.get('apiUrl') ?? process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:8000';
const config = { apiUrl, map: createDevMapConfig(apiUrl, 'browser') };

// `?cannedJob=empty` makes the development server answer each search with that canned job.
const cannedJob = searchParams.get('cannedJob');
if (cannedJob) apiClient.defaults.headers.post['X-Canned-Job'] = cannedJob;

registerRootComponent(() => <DevApp adapters={browserAdapters} config={config} />);
