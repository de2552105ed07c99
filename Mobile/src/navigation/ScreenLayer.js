// A phone's navigator already keeps focus on the screen in front. See the web twin.
export const stackLayout = undefined;
export const tabLayout = undefined;
