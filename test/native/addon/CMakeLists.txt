# Builds Nitro, react-native-quick-crypto and modules/protocol-engine as a Node addon, twice:
# engine.node, and engine_sanitized.node with AddressSanitizer and UndefinedBehaviorSanitizer.
# OPENSSL_ROOT_DIR must contain static OpenSSL 3.6, the minimum of quick-crypto.
cmake_minimum_required(VERSION 3.20)
project(engine_addon C CXX)

set(CMAKE_CXX_STANDARD 20)
set(CMAKE_POSITION_INDEPENDENT_CODE ON)
add_compile_options(-fvisibility=hidden)
get_filename_component(ROOT_DIR ../../.. ABSOLUTE)

set(OPENSSL_USE_STATIC_LIBS TRUE)
find_package(OpenSSL 3.6 REQUIRED)
find_package(ZLIB REQUIRED)

include(nitro-module.cmake)
include(dependencies.cmake)

function(add_addon target)
  add_library(${target} MODULE $<TARGET_OBJECTS:dependencies>)
  add_nitro_module(${target} ${ROOT_DIR}/modules/protocol-engine)
  target_compile_options(${target} PRIVATE -Wall -Wextra -Werror)
  target_link_libraries(${target} PRIVATE
    nitro_headers OpenSSL::SSL OpenSSL::Crypto ZLIB::ZLIB ${CMAKE_DL_LIBS})
  # The node executable exports its own OpenSSL. Static linking with --exclude-libs keeps
  # those symbols from interposing.
  target_link_options(${target} PRIVATE LINKER:--exclude-libs,ALL)
  set_target_properties(${target} PROPERTIES PREFIX "" SUFFIX .node)
endfunction()

add_addon(engine)
target_compile_options(engine PRIVATE -O1)

add_addon(engine_sanitized)
set(SANITIZER_FLAGS -fsanitize=address,undefined,float-cast-overflow -fno-sanitize-recover=all)
target_compile_options(engine_sanitized PRIVATE -g1 ${SANITIZER_FLAGS})
target_link_options(engine_sanitized PRIVATE ${SANITIZER_FLAGS})
