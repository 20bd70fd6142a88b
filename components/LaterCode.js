// The web build is split here. Loading this file runs nothing, so it can arrive while the first card is being drawn.

export const requireOpenApp = () => require('./OpenApp').default;
