// Lets tsx run the app's use cases in Node. A slice's index.ts also exports its components, whose
// imports only Metro and Jest can load, so those modules become inert stubs.
const Module = require('node:module');

const UI_MODULE =
  /^(react-native|@react-native|@react-navigation|@gorhom|@shopify)|\/shared\/(ui|theme)$/;

const stub = new Proxy(function () {}, {
  get: (_target, key) => (key === Symbol.toPrimitive ? () => 0 : stub),
  getPrototypeOf: () => stub,
  apply: () => stub,
});

const loadModule = Module._load;
Module._load = function (request, ...parameters) {
  return UI_MODULE.test(request) ? stub : loadModule.call(this, request, ...parameters);
};
