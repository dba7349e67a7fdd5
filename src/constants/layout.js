export default {
  margin: 15,
  gap: 10,
  radius: 10,
  radiusLarge: 15,
  touchTarget: 44,
  // Rows and forms stop growing here on tablets and desktops.
  pageWidth: 640,
  siteWidth: 960,
  // The Board uses all the width up to this.
  tableWidth: 1600,
};
