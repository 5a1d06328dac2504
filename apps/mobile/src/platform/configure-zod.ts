import { z } from 'zod';

// The web app's Content Security Policy forbids the `eval` with which zod compiles its parsers.
// A schema reads this setting when it is created.
z.config({ jitless: true });
