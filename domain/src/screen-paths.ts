const NOT_A_SCREEN = /^\/(api|auth|play|images|health|metrics)\b|^[^?]*\./;

/** The web app routes in the browser, so its one page stands for every path that is not the server's or a file's. */
export const isScreenPath = (path: string): boolean => !NOT_A_SCREEN.test(path);
