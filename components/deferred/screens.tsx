// A phone has the whole app installed, so only the web twin defers these.
export * from './chunk';
