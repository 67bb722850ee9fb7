const { configureReanimatedLogger, ReanimatedLogLevel } = require('react-native-reanimated');

// Its warnings are about native views, which tests do not have.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });
