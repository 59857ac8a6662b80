export const CATEGORIES = ['aarti', 'chalisa', 'mantra', 'bhajan', 'stotram'];

/** The four groups that the library shows. */
export const GROUP_IDS = ['aarti', 'chalisa', 'mantra', 'hymn'];

/** Bhajans and stotrams share the group "hymn"; every other category is its own group. */
export const getGroupId = (category) => (category === 'bhajan' || category === 'stotram' ? 'hymn' : category);
