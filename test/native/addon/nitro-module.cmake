function(get_header_directories directory output_variable)
  file(GLOB_RECURSE directories CONFIGURE_DEPENDS ${directory}/*.hpp)
  list(TRANSFORM directories REPLACE "/[^/]+$" "")
  set(${output_variable} ${directories} PARENT_SCOPE)
endfunction()

# Adds every .cpp file under `directory`, and puts the directory of every header on the include path.
function(add_source_tree target directory)
  file(GLOB_RECURSE sources CONFIGURE_DEPENDS ${directory}/*.cpp)
  get_header_directories(${directory} header_directories)
  target_sources(${target} PRIVATE ${sources})
  target_include_directories(${target} PRIVATE ${header_directories})
endfunction()

# A module's HybridObjects are registered by nitrogen's iOS autolinking file, which is plain C++
# once the Objective-C class around it is removed.
function(add_nitro_module target directory)
  add_source_tree(${target} ${directory}/cpp)
  add_source_tree(${target} ${directory}/nitrogen/generated/shared)
  file(GLOB autolinking_file ${directory}/nitrogen/generated/ios/*Autolinking.mm)
  set_property(DIRECTORY APPEND PROPERTY CMAKE_CONFIGURE_DEPENDS ${autolinking_file})
  file(READ ${autolinking_file} code)
  string(REGEX REPLACE "\n(@|#import <Foundation)[^\n]*" "" code "${code}")
  string(REPLACE "#import" "#include" code "${code}")
  string(REPLACE "+ (void) load" "[[gnu::constructor]] static void registerHybridObjects()" code "${code}")
  file(GENERATE OUTPUT ${target}_autolinking.cpp CONTENT "${code}")
  target_sources(${target} PRIVATE ${CMAKE_BINARY_DIR}/${target}_autolinking.cpp)
endfunction()
