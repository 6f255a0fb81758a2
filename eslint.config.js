import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const NODE = ['node:*'];
const REACT = ['react', 'react-*', 'expo', 'expo-*'];
const workspace = (name) => [`@porescore/${name}`, `@porescore/${name}/*`, `../**/${name}/src/**`];

const forbidImports = (files, group) => ({
  files: [files],
  rules: {
    'no-restricted-imports': [
      'error',
      { patterns: [{ group, message: 'Imports run downward only: see docs/architecture.md.' }] },
    ],
  },
});

const RAW_COLOUR = '/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\(|(white|black)$)/i';

export default defineConfig(
  {
    ignores: [
      '**/{dist,generated,.expo,.cache,.data,test-results,playwright-report}/',
      'frontend/{ios,android,public/ocr}/',
    ],
  },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  // Expo loads its config files as CommonJS.
  {
    files: ['frontend/plugins/**', 'frontend/metro.config.js'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['frontend/src/**'], extends: [reactHooks.configs.flat.recommended] },

  forbidImports('core/src/**', [
    ...NODE,
    ...REACT,
    ...['ocr', 'backend', 'frontend'].flatMap(workspace),
  ]),
  forbidImports('ocr/src/**', [...NODE, ...REACT, ...['backend', 'frontend'].flatMap(workspace)]),
  forbidImports('backend/src/**', [...REACT, ...workspace('frontend')]),
  forbidImports('backend/src/{domain,platform}/**', [
    ...REACT,
    ...workspace('frontend'),
    '../**/api/**',
  ]),
  forbidImports('frontend/src/**', [...NODE, ...workspace('backend')]),
  forbidImports('frontend/src/{api,components,device,hooks,lib,store,theme}/**', [
    ...NODE,
    ...workspace('backend'),
    '@/screens/**',
  ]),

  {
    files: ['frontend/src/**'],
    ignores: ['frontend/src/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: `Literal[value=${RAW_COLOUR}]`, message: 'Take colours from the theme.' },
      ],
    },
  },
);
