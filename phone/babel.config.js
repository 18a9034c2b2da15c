module.exports = { presets: ['babel-preset-expo'], plugins: [require.resolve('./babel-plugin-inline-icons')] };
