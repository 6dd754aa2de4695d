<!doctype html>
<link rel="icon" href="data:," />
<title>Blank</title>
