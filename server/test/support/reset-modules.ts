import { vi } from "vitest";

// Workers are reused, so each loads the packages once. Each test file still gets new instances of the
// project's own modules, and with them its own server.
vi.resetModules();
