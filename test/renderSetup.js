import { configure } from "@testing-library/react-native";

// The first render of a test file also transforms lazily required modules.
const ASYNC_QUERY_TIMEOUT_MS = 30_000;

configure({ asyncUtilTimeout: ASYNC_QUERY_TIMEOUT_MS });
