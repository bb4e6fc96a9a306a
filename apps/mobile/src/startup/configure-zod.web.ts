import { z } from 'zod';

// The first object schema would probe for `eval`, which the Content-Security-Policy forbids.
z.config({ jitless: true });
