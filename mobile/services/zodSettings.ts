import { config } from 'zod';

// Zod would compile its checks with `new Function`, which the web app's content policy forbids.
config({ jitless: true });
