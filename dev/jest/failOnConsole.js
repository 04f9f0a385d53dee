require('jest-fail-on-console')();
