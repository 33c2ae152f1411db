// Lets Node scripts import the app's modules, which use ES module syntax and paths from the src root.
require('@babel/register')();
