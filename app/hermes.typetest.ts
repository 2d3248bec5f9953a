// A dependency's types can add a `lib` or Node.js's globals to the whole project.
// `tsc -p app` then reports these directives as unused.

// @ts-expect-error Hermes lacks Array.prototype.toSorted.
[0].toSorted();
// @ts-expect-error Hermes lacks Object.groupBy.
Object.groupBy([0], String);
// @ts-expect-error Hermes lacks structuredClone.
structuredClone(0);
