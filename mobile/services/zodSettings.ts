// Zod would compile its checks with `new Function`, which the web app's content policy forbids.
// It reads this object when it loads, where calling its `config` would load it now.
Object.assign(globalThis, { __zod_globalConfig: { jitless: true } });
