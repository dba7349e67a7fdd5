<meta name="viewport" content="width=device-width, initial-scale=1" />
<meta name="theme-color" content="{{color:header}}" />
<link rel="icon" href="{{root}}../../src/assets/icons/logo.svg" />
<link rel="stylesheet" href="/styles/site.css" />
