import { z } from 'zod';

// Otherwise the first schema tries `new Function`, which the web app's content security policy forbids.
z.config({ jitless: true });
