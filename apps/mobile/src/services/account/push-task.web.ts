// A browser runs nothing once the page is closed.
export {};
