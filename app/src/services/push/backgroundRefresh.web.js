// A browser runs nothing for a closed page, and an open one keeps its stream.
export async function setBackgroundRefresh() {}
