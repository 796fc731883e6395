const { expo: release } = require('../mobile/app.json');

// The release's plugins stay out: they forbid the plain HTTP that the local API and drive speak.
const { plugins, icon, ios, android, locales, ...shared } = release;

module.exports = {
  ...shared,
  name: 'Paperpeti (dev)',
  slug: 'paperpeti-dev',
  web: { output: 'single' },
};
