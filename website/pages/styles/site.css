/* Every page's styles, from the general to the particular. */

@import "../../theme/theme.css";
@import "./frame.css";
@import "./controls.css";
@import "./home.css";
@import "./packs.css";
