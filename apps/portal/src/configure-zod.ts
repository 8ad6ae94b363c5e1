import * as z from 'zod';

// Zod otherwise probes for `eval` when it creates a schema, which violates the server's CSP.
z.config({ jitless: true });
