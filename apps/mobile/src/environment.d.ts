/// <reference types="webxr" />

declare namespace NodeJS {
  interface ProcessEnv {
    EXPO_PUBLIC_SERVER_URL?: string;
  }
}

declare module '*.wasm' {
  const url: string;
  export default url;
}

declare module '*.jpg' {
  const source: import('react-native').ImageSourcePropType;
  export default source;
}
